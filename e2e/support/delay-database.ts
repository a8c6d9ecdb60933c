import type { Phone } from './phone';

/** Delays each message to the SQLite worker, so that a loading state stays on screen. */
export async function delayDatabase({ page }: Phone, delayMs: number) {
  await page.evaluate((timeout) => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (this: Worker, message: unknown) {
      setTimeout(() => postMessage.call(this, message), timeout);
    };
  }, delayMs);
}
