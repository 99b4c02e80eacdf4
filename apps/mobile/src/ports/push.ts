export interface LocalNotice {
  /** Scheduling an id again replaces the earlier notice. */
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  href?: string;
  trigger:
    | { type: 'now' }
    | { type: 'instant'; timeMs: number }
    | { type: 'daily'; hour: number; minute: number };
}

export interface Push {
  /** Asks for permission if it has not been asked for yet. */
  register(): Promise<'granted' | 'denied'>;
  /** Cancels every scheduled notice and dismisses the delivered ones. */
  unregister(): Promise<void>;
  /** Calls `handler` when a notice is tapped. Returns a function that unsubscribes. */
  onMessage(handler: (notice: Pick<LocalNotice, 'id' | 'href'>) => void): () => void;
  schedule(notice: LocalNotice): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Present where the system delays notices until the user allows exact alarms. */
  openExactAlarmSettings?: () => Promise<void>;
}
