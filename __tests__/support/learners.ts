import { SAMPLE_LEARNERS } from '../../dev/sampleLearners/learners';
import { storeSampleLearner } from '../../dev/sampleLearners/storeSampleLearner';
import theories from '../../src/assets/catalog/seed.json';
import { saveNote, setCardFlag } from '../../src/services/cardAnnotations';
import { createGroup, joinGroup } from '../../src/services/groups';
import { completeOnboarding } from '../../src/services/onboarding';
import { createOwnCards } from '../../src/services/ownCards';
import { updateProfile } from '../../src/services/profile';
import { generateStudyPlan } from '../../src/services/studyPlan';
import { createCatalogSeed } from './catalog';
import { createDevice, createEmail, signInAs } from './devices';
import { createPremiumDevice, purchaseYearlyProduct } from './premium';
import { createTestServices, gradeCard } from './services';

// A version above the server's keeps the rest of the catalog from being downloaded.
const CATALOG_VERSION = 1000;

const SAMPLE_THEORIES = ['psychology', 'curriculum'].flatMap(subjectId =>
  theories.filter(theory => theory.subjectId === subjectId).slice(0, 3),
);

export const SAMPLE_CATALOG = createCatalogSeed(SAMPLE_THEORIES, CATALOG_VERSION);
export const [SAMPLE_THEORY] = SAMPLE_THEORIES;
export const [SAMPLE_CARD] = SAMPLE_THEORY.cards;

async function storeNineDaysOfStudy(device) {
  await device.settings.updateSettings(await storeSampleLearner(device, SAMPLE_LEARNERS.dayTen));
  await setCardFlag(device, { cardId: SAMPLE_CARD.id, kind: 'bookmark', isSet: true });
  await gradeCard(device, SAMPLE_CARD.id, 'dontKnow');
  await gradeCard(device, SAMPLE_CARD.id, 'dontKnow');
  await saveNote(device, SAMPLE_CARD.id, 'My mnemonic');
  await createOwnCards(device, [{ subjectId: 'history', front: '서당', back: 'Village school' }]);
}

export async function createNewInstall() {
  const device = await createTestServices();
  device.appleSignIn.isSupported = true;
  return device;
}

export async function createTrialLearner(options = {}) {
  const device = await createTestServices(options);
  await completeOnboarding(device);
  return device;
}

/** An offline guest whose trial has ended. */
export async function createFreeLearner() {
  const device = await createTestServices({ catalogSeed: createCatalogSeed(SAMPLE_THEORIES) });
  await storeNineDaysOfStudy(device);
  return device;
}

/** Is online and signed in, has a study plan, and owns the group of two with id `groupId`. */
export async function createSubscriber() {
  const device = await createDevice({ catalogSeed: SAMPLE_CATALOG });
  await storeNineDaysOfStudy(device);
  await signInAs(device, createEmail());
  await purchaseYearlyProduct(device);
  await generateStudyPlan(device);
  const { id: groupId, inviteCode } = await createGroup(device, 'Early Risers');
  const member = await createPremiumDevice();
  await updateProfile(member, { nickname: 'DeskLamp' });
  await joinGroup(member, inviteCode);
  return { ...device, groupId };
}
