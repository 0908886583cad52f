import { changeProfilePhoto, removeProfilePhoto } from '../../src/services/profilePhoto';
import { createTestServices } from '../support/services';

describe('the profile photo', () => {
  let services;
  let firstFileName;

  beforeEach(async () => {
    services = await createTestServices();
    await changeProfilePhoto(services, 'library');
    [firstFileName] = services.photoGateway.fileNames;
  });

  it('deletes the file that a new photo replaces', async () => {
    await changeProfilePhoto(services, 'camera');

    expect(services.photoGateway.fileNames).toEqual([services.settings.getState().photoFileName]);
    expect(services.photoGateway.fileNames).not.toContain(firstFileName);
  });

  it('keeps the current photo when the camera is refused', async () => {
    services.photoGateway.promptResponse = 'denied';

    expect(await changeProfilePhoto(services, 'camera')).toBe('denied');
    expect(services.settings.getState().photoFileName).toBe(firstFileName);
  });

  it('deletes the file on removal', async () => {
    await removeProfilePhoto(services);

    expect(services.settings.getState().photoFileName).toBeNull();
    expect(services.photoGateway.fileNames).toEqual([]);
  });
});
