import type { LocalNotification, NotificationData, Notifier } from '@/services';

import { Emitter } from './Emitter';
import { FakePermissionGate } from './FakePermissionGate';

export class FakeNotifier extends FakePermissionGate implements Notifier {
  /** The contents of the notification drawer, oldest first. */
  displayed: LocalNotification[] = [];
  initialNotification: NotificationData | null = null;
  readonly displayEvents = new Emitter<LocalNotification>();
  private readonly pressEvents = new Emitter<NotificationData>();

  subscribeToPress = this.pressEvents.subscribe;

  pressNotification(id: string): void {
    const notification = this.displayed.find(candidate => candidate.id === id);
    if (!notification) {
      throw new Error(`No displayed notification has id=${id}`);
    }
    this.removeNotification(id);
    this.pressEvents.emit(notification.data);
  }

  showNotification = async (notification: LocalNotification): Promise<void> => {
    if (this.permission === 'granted') {
      this.removeNotification(notification.id);
      this.displayed.push(notification);
      this.displayEvents.emit(notification);
    }
  };

  cancelNotification = async (id: string): Promise<void> => this.removeNotification(id);

  cancelAllNotifications = async (): Promise<void> => {
    this.displayed = [];
  };

  getInitialNotification = async (): Promise<NotificationData | null> => this.initialNotification;

  private removeNotification(id: string): void {
    this.displayed = this.displayed.filter(notification => notification.id !== id);
  }
}
