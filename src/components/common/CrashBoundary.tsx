import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankState } from './BlankState';
import { Button } from './Button';

interface Props {
  /** Given when there is a screen to go back to. */
  onBack?: () => void;
  children: ReactNode;
}

function CrashNotice({
  onRetry,
  onBack,
}: {
  onRetry: () => void;
  onBack?: () => void;
}) {
  const { t } = useTranslation();
  return (
    <BlankState
      icon="report-problem"
      accent="caution"
      title={t('common.crash.title')}
      text={t('common.crash.text')}
    >
      <Button label={t('common.tryAgain')} onPress={onRetry} />
      {onBack && (
        <Button look="plain" label={t('common.back')} onPress={onBack} />
      )}
    </BlankState>
  );
}

/** Keeps one screen's crash from taking the others, and the warnings, with it. */
export class CrashBoundary extends Component<Props, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  override render() {
    return this.state.hasCrashed ? (
      <CrashNotice
        onRetry={() => this.setState({ hasCrashed: false })}
        onBack={this.props.onBack}
      />
    ) : (
      this.props.children
    );
  }
}
