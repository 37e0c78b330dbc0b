import { speechRecognition } from './speechRecognition';

export const coachServices = { speechRecognition };
