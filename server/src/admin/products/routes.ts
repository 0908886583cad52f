import { Router, type Request } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { createProduct, findProduct, listProducts } from '../../entitlements/products.js';
import type { StoredProduct } from '../../entitlements/schemas.js';
import { requireFound } from '../http/errorPage.js';
import { readFormValues, readInput, type Form } from '../http/forms.js';
import { getLanguage, getMessages } from '../http/language.js';
import { slicePage } from '../http/pagination.js';
import { renderView } from '../http/render.js';
import { redirectAfterPost } from '../http/session.js';
import { flattenProduct, formatPrice, parseProduct, PRODUCT_FIELD_NAMES } from './productForm.js';
import { getProductRevision, replaceProduct } from './productRevisions.js';

const FORM_PATHS = ['/new-product', '/products/:id'];

export function createProductsRouter({ database }: Dependencies): Router {
  const router = Router();

  /** Undefined on the form for a new product. */
  async function loadProduct({ params }: Request): Promise<StoredProduct | undefined> {
    return params.id ? requireFound(await findProduct(database, readInput(params.id))) : undefined;
  }

  router.get('/products', async (request, response) => {
    const rows = (await listProducts(database)).map(product => ({
      ...product,
      price: formatPrice(product, getLanguage(request)),
    }));
    renderView(response, 'products', { page: await slicePage(request, rows) });
  });

  router.get(FORM_PATHS, async (request, response) => {
    const stored = await loadProduct(request);
    const form: Form = {
      values: stored ? flattenProduct(stored) : { currency: 'KRW' },
      errors: {},
    };
    renderView(response, 'productForm', {
      stored,
      form,
      revision: stored && getProductRevision(stored),
    });
  });

  router.post(FORM_PATHS, async (request, response) => {
    const messages = getMessages(request);
    const stored = await loadProduct(request);
    const { revision, ...inputs } = readFormValues(request, [...PRODUCT_FIELD_NAMES, 'revision']);
    const values = { ...inputs, id: stored?.id ?? inputs.id };
    const { product, invalidFieldNames } = parseProduct(values);
    const form: Form = {
      values,
      errors: Object.fromEntries(
        invalidFieldNames.map(name => [name, messages.productErrors[name]]),
      ),
    };
    const view = { stored, form, revision, failure: messages.item.invalid };

    if (!product) {
      renderView(response.status(422), 'productForm', view);
    } else if (!stored && !(await createProduct(database, product))) {
      form.errors.id = messages.fieldErrors.idTaken;
      renderView(response.status(422), 'productForm', view);
    } else if (stored && !(await replaceProduct(database, product, revision))) {
      const failure = messages.products.conflict(formatPrice(stored, getLanguage(request)));
      renderView(response.status(409), 'productForm', {
        ...view,
        failure,
        revision: getProductRevision(stored),
      });
    } else {
      await redirectAfterPost(response, '/admin/products', {
        tone: 'success',
        text: messages.products.saved,
      });
    }
  });

  return router;
}
