import { REFUSALS, type Refusal } from '../../domain/contracts/refusal';
import type { Obstacle } from '../../domain/outbox/obstacles';
import { report } from '../content/en/report';
import { i18n } from '../content/i18n';
import { refusalText } from './failureText';

const isRefusal = (obstacle: Obstacle): obstacle is Refusal =>
  obstacle.reason in REFUSALS;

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
