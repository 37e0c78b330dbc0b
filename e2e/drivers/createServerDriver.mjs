import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';
import { once } from 'lodash-es';

import { API_URL, SERVER_ENVIRONMENT } from '../environment.mjs';

const REQUEST_TIMEOUT_MS = 120_000;

const DEFAULT_PROFILE = {
  name: 'Sam Keller',
  birthDate: '1988-03-14',
  weightKg: 72,
  ftpW: 250,
  thrHr: 166,
  maxHr: 186,
  units: 'metric',
  timeZone: 'UTC',
  recentWeeklyHours: 6,
  availability: [0, 90, 60, 75, 75, 90, 180].map((maxMinutes, weekday) => ({
    weekday,
    maxMinutes,
  })),
  disclaimerAccepted: true,
};

// Seeding is slow, so it runs only if a test asks for a demo rider.
const seedDemoRiders = once(() =>
  promisify(execFile)('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev.demo'], {
    env: { ...process.env, ...SERVER_ENVIRONMENT },
  }),
);

/** Returns request methods that resolve to the JSON response and reject on an error status. */
function createApiClient(request, token) {
  async function sendRequest(method, url, options) {
    const response = await request.fetch(API_URL + url, {
      ...options,
      method,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      failOnStatusCode: true,
      timeout: REQUEST_TIMEOUT_MS,
    });
    const text = await response.text();
    return text ? JSON.parse(text) : null;
  }

  return {
    get: url => sendRequest('GET', url),
    post: (url, data) => sendRequest('POST', url, { data }),
    put: (url, data) => sendRequest('PUT', url, { data }),
    patch: (url, data) => sendRequest('PATCH', url, { data }),
    delete: url => sendRequest('DELETE', url),
    upload: (url, path) =>
      sendRequest('POST', url, { multipart: { file: createReadStream(path) } }),
  };
}

export const listRides = async rider => (await rider.get('/rides')).items;

/** Returns the operations that set up and inspect the real server. */
export function createServerDriver(request) {
  const client = createApiClient(request);
  const createEmail = () => `rider-${randomUUID().slice(0, 8)}@example.com`;
  const setTier = (email, tier) => client.put('/dev/tier', { email, tier });

  /** Resolves to the rider's API client, with `email` and `token`. A new account is not onboarded. */
  async function signIn(email = createEmail()) {
    const { accessToken: token } = await client.post('/dev/sign-in', { email });
    return { email, token, ...createApiClient(request, token) };
  }

  async function createRider({ email, tier = 'free', ...profile } = {}) {
    const rider = await signIn(email);
    await rider.put('/me', { ...DEFAULT_PROFILE, ...profile });
    await setTier(rider.email, tier);
    return rider;
  }

  return {
    ...client,
    createEmail,
    createRider,
    setTier,
    signIn,
    runJobs: () => client.post('/dev/jobs/run'),
    setTime: time =>
      client.put('/dev/clock', { offsetS: Math.ceil((new Date(time) - Date.now()) / 1000) }),

    async createRiderWithPlan(profile, plan = {}) {
      const rider = await createRider(profile);
      await rider.post('/plans', plan);
      return rider;
    },

    /** `name` is 'new', 'free' or 'premium'. Every test of a run shares these riders. */
    async getDemoRider(name) {
      await seedDemoRiders();
      return signIn(`${name}@example.com`);
    },

    async waitForSignInCode(email) {
      const url = `/dev/mail?to=${encodeURIComponent(email)}`;
      await expect(() => client.get(url)).toPass({ timeout: REQUEST_TIMEOUT_MS });
      return (await client.get(url)).code;
    },
  };
}
