import type { Credentials } from '@/api/authApi';
import type { StoreApi } from 'zustand';

/** Stands in for email: holds the last code that a server sent. */
export type Mailbox = StoreApi<Partial<Credentials>>;

/** Calls `requestCode`, and resolves to the code that then arrives for `email`. */
export async function receiveCode(
  mailbox: Mailbox,
  email: string,
  requestCode: () => Promise<void>,
): Promise<string> {
  const receivedCode = new Promise<string>((resolve) => {
    const unsubscribe = mailbox.subscribe((message) => {
      if (message.email === email && message.code !== undefined) {
        unsubscribe();
        resolve(message.code);
      }
    });
  });
  await requestCode();
  return receivedCode;
}
