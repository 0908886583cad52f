import { Router, type Request } from 'express';
import type { ItemKind } from '../../catalog/items.js';
import { CARD_TYPES, type CardType } from '../../catalog/schemas.js';
import { findEntry, listTheories, type CatalogEntry } from '../../catalog/workingCatalog.js';
import type { Dependencies } from '../../dependencies.js';
import { requireFound } from '../http/errorPage.js';
import { getItemUrl, getTheoryUrl } from '../http/formatting.js';
import { readFormValues, readInput } from '../http/forms.js';
import { getMessages } from '../http/language.js';
import { renderView } from '../http/render.js';
import { redirectAfterPost } from '../http/session.js';
import { buildCardPreviews } from './cardPreviews.js';
import { readItemFields, showItemForm, submitItemForm, type FormTarget } from './itemForm.js';
import { applyItemAction, indexTheoryFields, ITEM_ACTIONS } from './saveItem.js';

const PATH_BY_KIND = { theory: '/theories/:id', card: '/cards/:id' };

function getCardTarget(request: Request): FormTarget & { type: CardType } {
  const type = requireFound(CARD_TYPES.find(cardType => cardType === request.params.type));
  return { type, theoryId: readInput(request.params.id) };
}

function getEntryTarget(entry: CatalogEntry): FormTarget {
  const { item } = entry;
  return {
    type: item.kind === 'theory' ? 'theory' : item.content.type,
    theoryId: item.theoryId,
    entry,
  };
}

export function createEditRouter({ database }: Dependencies): Router {
  const router = Router();

  async function loadEntry(request: Request, kind: ItemKind): Promise<CatalogEntry> {
    return requireFound(await findEntry(database, kind, readInput(request.params.id)));
  }

  function addFormRoutes(
    path: string,
    getTarget: (request: Request) => Promise<FormTarget> | FormTarget,
  ): void {
    router.get(path, async (request, response) => {
      await showItemForm(database, response, await getTarget(request));
    });
    router.post(path, async (request, response) => {
      await submitItemForm(database, response, await getTarget(request));
    });
  }

  addFormRoutes('/new-theory', () => ({ type: 'theory' }));
  addFormRoutes('/theories/:id/edit', request => loadEntry(request, 'theory').then(getEntryTarget));
  addFormRoutes('/theories/:id/new-card/:type', getCardTarget);
  addFormRoutes('/cards/:id', request => loadEntry(request, 'card').then(getEntryTarget));

  router.post('/theories/:id/card-preview/:type', async (request, response) => {
    const target = getCardTarget(request);
    const theories = indexTheoryFields(await listTheories(database));
    const previews = buildCardPreviews(readItemFields(request, target), target.type, theories);
    renderView(response, 'partials/cardPreview', { previews });
  });

  for (const kind of ['theory', 'card'] as const) {
    router.post(`${PATH_BY_KIND[kind]}/:action`, async (request, response) => {
      const action = requireFound(ITEM_ACTIONS.find(name => name === request.params.action));
      const { item, publishedItem } = await loadEntry(request, kind);
      const { revision } = readFormValues(request, ['revision']);
      const { notices } = getMessages(request).item;

      const outcome = await applyItemAction(database, { action, item, revision });
      if (outcome !== 'applied') {
        await redirectAfterPost(response, getItemUrl(item), {
          tone: 'danger',
          text: notices[outcome],
        });
        return;
      }
      const isTheoryDeleted = action === 'discard' && kind === 'theory' && !publishedItem;
      const nextUrl = isTheoryDeleted ? '/admin/catalog' : getTheoryUrl(item.theoryId);
      await redirectAfterPost(response, nextUrl, { tone: 'success', text: notices[action] });
    });
  }

  return router;
}
