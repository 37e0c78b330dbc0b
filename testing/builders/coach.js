import { randomUUID } from 'node:crypto';

export const CALL_ID = randomUUID();

export function buildCoachStatus({ quota, voice, ...overrides } = {}) {
  return {
    unreadCount: 0,
    quota: { weeklyCount: 5, remainingCount: 3, resetsAt: '2027-04-19T00:00:00Z', ...quota },
    voice: {
      month: '2027-04',
      monthlyS: 600,
      remainingS: 600,
      resetsAt: '2027-05-01T00:00:00Z',
      openCallId: null,
      lastCallId: null,
      ...voice,
    },
    isLanguageModelAvailable: false,
    ...overrides,
  };
}

export function buildMessage(overrides) {
  return {
    id: randomUUID(),
    userId: randomUUID(),
    role: 'coach',
    initiatedBy: 'user',
    kind: 'text',
    text: 'You’re fresh enough to train.',
    emphasis: null,
    createdAt: '2027-04-16T08:38:00Z',
    proposedChangeId: null,
    proposedChange: null,
    formEffect: null,
    options: [],
    sources: [],
    savedMemories: [],
    rideId: null,
    voiceCallId: null,
    ...overrides,
  };
}

export function buildMemoryItem(overrides) {
  return {
    id: randomUUID(),
    userId: randomUUID(),
    category: 'injury',
    text: 'Left knee aches on long climbs',
    updatedAt: '2027-04-12T18:00:00Z',
    ...overrides,
  };
}

export function buildVoiceCall(overrides) {
  return {
    id: CALL_ID,
    userId: randomUUID(),
    state: 'active',
    month: '2027-04',
    secondsUsed: 0,
    remainingS: 600,
    heartbeatIntervalS: 5,
    recap: null,
    proposedChanges: [],
    ...overrides,
  };
}
