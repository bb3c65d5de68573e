import type { NotificationKind } from '@pertinho/shared';
import type {
  LocalNotification,
  NotificationService,
  PermissionState,
} from '../../src/device/types';
import { ListenerSet } from './listenerSet';

export class FakeNotifications implements NotificationService {
  permission: PermissionState = { status: 'granted', canAskAgain: true };
  /** The user's answer to the system prompt. */
  promptResult: PermissionState = this.permission;
  openSettingsCount = 0;
  /** Every notification that was shown, oldest first. */
  readonly shown: LocalNotification[] = [];
  /** The notifications that were neither replaced nor dismissed, by id. */
  readonly visible = new Map<string, LocalNotification>();
  private readonly tapListeners = new ListenerSet<NotificationKind>();

  getPermission = async () => this.permission;
  addTapListener = this.tapListeners.add;
  emitTap = this.tapListeners.emit;

  requestPermission = async () => {
    if (this.permission.canAskAgain) this.permission = this.promptResult;
    return this.permission;
  };

  openSettings = async () => {
    this.openSettingsCount += 1;
  };

  show = async (notification: LocalNotification) => {
    this.shown.push(notification);
    this.visible.set(notification.id, notification);
  };

  dismiss = async (id: string) => {
    this.visible.delete(id);
  };
}
