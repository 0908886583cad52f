import { createSeededRandom } from '../../dev/seededRandom';
import { saveRecords } from '../../src/services/records';
import { buildLogChanges, setLogFlag } from '../../src/services/reviewLogs';
import {
  createAccountDevices,
  createDevice,
  interceptRequests,
  listServerLogs,
  readStudyData,
  syncInOrder,
  throwTimeout,
} from '../support/devices';
import { answerChallenge, gradeCard } from '../support/services';

const STEP_COUNT = 150;
const CARD_IDS = ['piaget-flash', 'piaget-mcq', 'vygotsky-blank', 'tyler-compare'];
const GRADE_NAMES = ['dontKnow', 'unsure', 'knewIt', 'perfect'];
const CLOCK_STEPS_MS = [0, 0, 60_000, -3_600_000, 86_400_000];

function createSimulation(seed, devices) {
  const getRandom = createSeededRandom(seed);
  const pickItem = items => items[Math.floor(getRandom() * items.length)];
  const logsByDevice = new Map(devices.map(device => [device, []]));
  const delayedRequests = [];

  async function flagLog(device, flag) {
    const log = pickItem(logsByDevice.get(device).slice(-3));
    if (log) {
      await setLogFlag(device, [log], flag);
      log[flag] = true;
    }
  }

  function changeLocalData(device) {
    const cardId = pickItem(CARD_IDS);
    const rememberLog = log => logsByDevice.get(device).push(log);
    const gradeRandomly = () => gradeCard(device, cardId, pickItem(GRADE_NAMES)).then(rememberLog);
    device.clock.advanceTime(pickItem(CLOCK_STEPS_MS));
    return pickItem([
      gradeRandomly,
      gradeRandomly,
      gradeRandomly,
      () => answerChallenge(device, cardId, pickItem([true, false])).then(rememberLog),
      () => flagLog(device, 'isVoided'),
      () => flagLog(device, 'isMarkedWeak'),
      () => saveRecords(device, [{ kind: 'note', key: cardId, value: pickItem(['a', 'b', null]) }]),
    ])();
  }

  function sendUnreliably(device, sendRequest) {
    const faults = {
      loseRequest: throwTimeout,
      loseResponse: () => sendRequest().then(throwTimeout),
      repeatRequest: () => sendRequest().then(sendRequest),
      changeDataInFlight: () => sendRequest().finally(() => changeLocalData(device)),
      delayRequest() {
        delayedRequests.push(sendRequest);
        throwTimeout();
      },
    };
    return getRandom() < 0.35 ? pickItem(Object.values(faults))() : sendRequest();
  }

  function attemptSync(device) {
    return device.sync.syncNow().catch(error => expect(error.code).toBe('unreachable'));
  }

  /** Resolves to every log that was created, with its final flags. */
  return async function runSimulation() {
    const deliverDelayedRequest = () => pickItem(delayedRequests)?.();
    const steps = [
      changeLocalData,
      changeLocalData,
      attemptSync,
      attemptSync,
      deliverDelayedRequest,
    ];
    for (const device of devices) {
      interceptRequests(device, async sendRequest => sendUnreliably(device, sendRequest));
    }
    for (let index = 0; index < STEP_COUNT; index += 1) {
      await pickItem(steps)(pickItem(devices));
    }
    devices.forEach(device => interceptRequests(device, sendRequest => sendRequest()));
    await Promise.all([
      ...devices.map(device => device.sync.syncNow()),
      ...delayedRequests.map(sendRequest => sendRequest()),
    ]);
    await syncInOrder(...devices);
    return [...logsByDevice.values()].flat();
  };
}

const sortById = logs => logs.toSorted((first, second) => first.id.localeCompare(second.id));

test.each([1, 20, 300, 4000, 50_000])(
  'three devices converge despite lost, repeated and reordered requests (seed %i)',
  async seed => {
    const devices = await createAccountDevices(3);

    const expectedLogs = await createSimulation(seed, devices)();

    // The reference device derives its state from all logs at once, and downloads none of them.
    const referenceDevice = await createDevice();
    await referenceDevice.database.commitStatements(buildLogChanges([], expectedLogs));
    await referenceDevice.sync.syncNow();
    const { records } = await readStudyData(devices[0]);
    const expectedData = { ...(await readStudyData(referenceDevice)), records };
    expect(expectedLogs.length).toBeGreaterThan(20);
    expect(sortById(await listServerLogs(devices[0]))).toEqual(sortById(expectedLogs));
    for (const device of devices) {
      expect(await readStudyData(device)).toEqual(expectedData);
    }
  },
);
