import { expect } from '@playwright/test';

const FREE_MESSAGE_COUNT = 5;
const MONTHLY_VOICE_S = 600;

export const postMessage = (rider, text) => rider.post('/coach/messages', { text });

export async function spendMessageQuota(rider) {
  for (let count = 0; count < FREE_MESSAGE_COUNT; count += 1) {
    await postMessage(rider, 'How fresh am I?');
  }
}

export async function spendVoiceTime(rider, secondsUsed = MONTHLY_VOICE_S) {
  const { id } = await rider.post('/voice/start');
  await rider.post('/voice/end', { id, secondsUsed });
}

/** Returns the operations of the Coach's screens. */
export function createCoachDriver({ page, app }) {
  const composer = page.getByRole('textbox', { name: 'Message your Coach' });
  const getButton = name => page.getByRole('button', { name, exact: true });

  return {
    composer,
    getButton,

    async sendMessage(text) {
      await composer.fill(text);
      await getButton('Send').click();
    },

    async startCall(rider) {
      await app.open(rider, '/coach');
      await getButton('Voice call').click();
      await getButton('Start call').click();
    },

    async sayText(text) {
      await expect(page.getByText('Listening', { exact: true })).toBeVisible();
      await app.control(
        ({ speechRecognition }, value) => speechRecognition.emitSpeech(value),
        text,
      );
    },
  };
}
