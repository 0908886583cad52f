import { findEditor, saveEditor } from '../src/admin/editors/editors.js';
import { describeCommandError, runCommand, type CommandDependencies } from '../src/runCommand.js';

export const TEST_EDITOR = { email: 'editor@chalkdeck.test', password: 'chalkdeck-editor' };

export async function seedAdmin(dependencies: CommandDependencies): Promise<void> {
  // Saving again would sign the editor out on every restart.
  if (!(await findEditor(dependencies.database, TEST_EDITOR.email))) {
    await saveEditor(dependencies.database, TEST_EDITOR);
  }
  try {
    await runCommand(dependencies, ['catalog:import']);
  } catch (error) {
    console.error(`The catalog was not imported. ${describeCommandError(error)}`);
  }
}
