import { Router } from 'express';
import { z } from 'zod';
import { getCatalogVersion } from '../../catalog/publications.js';
import { SUBJECT_IDS } from '../../catalog/schemas.js';
import {
  countCardsByTheory,
  countEntries,
  findEntry,
  listEntries,
  listTheories,
  type EntryFilter,
} from '../../catalog/workingCatalog.js';
import type { Dependencies } from '../../dependencies.js';
import { requireFound } from '../http/errorPage.js';
import { readInput } from '../http/forms.js';
import { loadPage } from '../http/pagination.js';
import { renderView } from '../http/render.js';

const searchSchema = z.object({
  query: z.string().catch('').transform(readInput),
  subjectId: z.enum(SUBJECT_IDS).optional().catch(undefined),
  status: z.enum(['draft', 'retired']).optional().catch(undefined),
});

export function createBrowseRouter({ database }: Dependencies): Router {
  const router = Router();

  router.get('/', (_request, response) => response.redirect('/admin/catalog'));

  router.get('/catalog', async (request, response) => {
    const { query, subjectId, status } = searchSchema.parse(request.query);
    const theories = await listTheories(database, subjectId);
    const cardCounts = await countCardsByTheory(database);
    const getCardCount = (theoryId: string): number => cardCounts.get(theoryId) ?? 0;
    const filter: EntryFilter = {
      query,
      status,
      kind: query || status ? undefined : 'theory',
      theoryIds: theories.map(theory => theory.theoryId),
    };
    const page = await loadPage(request, await countEntries(database, filter), async range =>
      (await listEntries(database, filter, range)).map(entry => ({
        ...entry,
        theory: theories.find(theory => theory.theoryId === entry.item.theoryId),
        cardCount: getCardCount(entry.item.theoryId),
      })),
    );
    const activeTheories = theories.filter(theory => !theory.content.isRetired);
    renderView(response, 'catalog', {
      page,
      filter: { query, subjectId, status },
      version: await getCatalogVersion(database),
      totals: {
        theoryCount: activeTheories.length,
        cardCount: activeTheories.reduce((sum, theory) => sum + getCardCount(theory.theoryId), 0),
      },
    });
  });

  router.get('/theories/:id', async (request, response) => {
    const entry = requireFound(await findEntry(database, 'theory', readInput(request.params.id)));
    const filter: EntryFilter = { kind: 'card', theoryIds: [entry.item.theoryId] };
    const page = await loadPage(request, await countEntries(database, filter), range =>
      listEntries(database, filter, range),
    );
    renderView(response, 'theory', { entry, page });
  });

  return router;
}
