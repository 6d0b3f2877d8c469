import { isRefusal, type Obstacle } from '../../domain/outbox/obstacles';
import { report } from '../content/en/report';
import { i18n } from '../content/i18n';
import { refusalText } from './failureText';

const hasAdvice = (reason: string): reason is keyof typeof report.advice =>
  reason in report.advice;

function adviceOn(obstacle: Obstacle): string | undefined {
  if (obstacle.reason === 'banned') {
    return refusalText(obstacle);
  }
  return hasAdvice(obstacle.reason)
    ? i18n.t(`report.advice.${obstacle.reason}`)
    : undefined;
}

/** Why a report or vote is not taken, and what the user can do about it. */
export const obstacleText = (obstacle: Obstacle) => ({
  title: isRefusal(obstacle)
    ? i18n.t(`failure.refusal.${obstacle.reason}`)
    : i18n.t(`report.obstacle.${obstacle.reason}`),
  text: adviceOn(obstacle),
});

/** The same after "Report here", which keeps the place of a driver who is signed out. */
export const reportHereText = (obstacle: Obstacle) =>
  obstacle.reason === 'signInRequired'
    ? i18n.t('report.kept.answer', { returnObjects: true })
    : obstacleText(obstacle);
