import type { Obstacle } from '../../../../domain/outbox/obstacles';
import { toast } from '../../../components/common/Toasts';
import { obstacleText } from '../../../utils/obstacleText';

export function toastObstacle(obstacle: Obstacle): void {
  const { title, text } = obstacleText(obstacle);
  toast('danger', title, text);
}
