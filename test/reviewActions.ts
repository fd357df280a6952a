import { pressAfterGuard } from './pressAfterGuard';

export async function rateCurrentCard(ratingName: string | RegExp) {
  await pressAfterGuard('Arată răspunsul');
  await pressAfterGuard(ratingName);
}
