import { createAdminServices } from '@/functions/src/platform/createAdminServices';
import { publishDocuments } from '@/scripts/publish/publishDocuments';

import { createEmulatorAdminApp } from '../functions/createEmulatorAdminApp';
import { seedRankings } from './seedRankings';
import { seedTestLogin, TEST_PASSWORD, type TestLogin } from './testLogins';

const TEST_LOGINS: TestLogin[] = [
  { email: 'free@example.com', isPremium: false },
  { email: 'premium@example.com', isPremium: true },
];

async function seedEmulators(): Promise<void> {
  const services = createAdminServices(createEmulatorAdminApp());
  console.log(`Published ${await publishDocuments(services.firestore)} content documents`);
  await seedRankings(services.firestore);
  for (const login of TEST_LOGINS) {
    await seedTestLogin(login, services);
    console.log(`Test login: ${login.email}, password ${TEST_PASSWORD}`);
  }
  console.log('Dev menu: a three-finger tap on a phone, Alt+Shift+D in a browser');
}

void seedEmulators();
