/** `denied` answers a request for permission; `withdrawn` is found later, with the reminder on. */
export type ReminderProblem = 'denied' | 'withdrawn' | 'updateFailed';
