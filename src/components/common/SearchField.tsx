import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { QUERY_MAX_LENGTH } from '../../../domain/lists/search';
import { size, space } from '../../theme/metrics';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface Props {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...input }: Props) {
  const { t } = useTranslation();
  const field = useRef<TextInput>(null);
  function clear() {
    input.onChangeText('');
    field.current?.focus();
  }
  return (
    <InputBox
      {...input}
      ref={field}
      aria-label={label}
      maxLength={QUERY_MAX_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={styles.input}
      leading={
        <View style={styles.icon}>
          <Icon name="search" size={20} />
        </View>
      }
      trailing={
        input.value ? (
          <IconButton
            icon="close"
            label={t('common.clearSearch')}
            onPress={clear}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: space.md },
  input: { minHeight: size.target, paddingHorizontal: 0 },
});
