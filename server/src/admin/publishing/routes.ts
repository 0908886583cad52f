import { Router } from 'express';
import { getDraftsRevision } from '../../catalog/drafts.js';
import { getCatalogVersion, listPublications } from '../../catalog/publications.js';
import { discardAllDrafts, publishDrafts } from '../../catalog/publishDrafts.js';
import { countEntries, listEntries } from '../../catalog/workingCatalog.js';
import type { Dependencies } from '../../dependencies.js';
import { readFormValues } from '../http/forms.js';
import { getMessages } from '../http/language.js';
import { loadPage, slicePage } from '../http/pagination.js';
import { renderView } from '../http/render.js';
import { getEditorEmail, redirectAfterPost } from '../http/session.js';
import { summarizeChange } from '../items/changes.js';

const PUBLISH_URL = '/admin/publish';
const DRAFT_FILTER = { status: 'draft' } as const;

export function createPublishingRouter({ database, clock }: Dependencies): Router {
  const router = Router();

  router.get('/publish', async (request, response) => {
    // Read before the list, so that a draft saved in between makes the form stale.
    const draftsRevision = await getDraftsRevision(database);
    const page = await loadPage(request, await countEntries(database, DRAFT_FILTER), async range =>
      (await listEntries(database, DRAFT_FILTER, range)).map(entry =>
        summarizeChange({ before: entry.publishedItem, after: entry.item }),
      ),
    );
    renderView(response, 'publish', {
      page,
      draftsRevision,
      version: await getCatalogVersion(database),
    });
  });

  router.post('/publish', async (request, response) => {
    const draftsRevision = readFormValues(request, ['revision']).revision;
    const editorEmail = getEditorEmail(request);
    const version = await publishDrafts(database, { draftsRevision, editorEmail }, clock.getNow());
    const text = getMessages(request).publish;
    await redirectAfterPost(
      response,
      PUBLISH_URL,
      version
        ? { tone: 'success', text: text.published(version) }
        : { tone: 'danger', text: text.stale },
    );
  });

  router.post('/publish/discard', async (request, response) => {
    const isDiscarded = await discardAllDrafts(
      database,
      readFormValues(request, ['revision']).revision,
    );
    const text = getMessages(request).publish;
    await redirectAfterPost(
      response,
      PUBLISH_URL,
      isDiscarded
        ? { tone: 'success', text: text.discarded }
        : { tone: 'danger', text: text.stale },
    );
  });

  router.get('/publish/history', async (request, response) => {
    renderView(response, 'history', {
      page: await slicePage(request, await listPublications(database)),
    });
  });

  return router;
}
