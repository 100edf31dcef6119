// Earth Search fails on pages of a hundred items.
const PAGE_SIZE = 50;
const MAX_PAGES = 1000;
const NO_SUCH_METHOD = [404, 405, 501];

function nextRequest(page, { url, data }) {
  const link = page.links?.find((each) => each.rel === 'next');
  if (!link || !page.features.length) return null;
  const next = { url: new URL(link.href, url).href, method: link.method, headers: link.headers };
  if (link.method?.toUpperCase() !== 'POST') return next;
  return { ...next, data: link.merge || !link.body ? { ...data, ...link.body } : link.body };
}

/** Calls `onItem(feature, pageUrl)` for every item over a box. Both dates are included. */
export async function searchCatalog(http, { catalogUrl, collection, bbox, from, to }, onItem) {
  const url = new URL(catalogUrl);
  url.pathname = url.pathname.replace(/(\/search)?\/?$/, '/search');
  const datetime = `${from}T00:00:00Z/${to}T23:59:59Z`;
  const query = { collections: [collection], bbox, datetime, limit: PAGE_SIZE };

  let request = { method: 'POST', url: url.href, data: query };
  // The STAC API recommends POST but requires only GET.
  let reply = await http(request).catch((error) => {
    if (!NO_SUCH_METHOD.includes(error.response?.status)) throw error;
    return http.get(url.href, { params: new URLSearchParams(query) });
  });

  for (let pages = 0; pages < MAX_PAGES; pages++) {
    const page = reply.data;
    if (!Array.isArray(page?.features)) throw new Error('The catalogue did not answer with items');
    for (const feature of page.features) onItem(feature, request.url);
    request = nextRequest(page, request);
    if (!request) return;
    reply = await http(request);
  }
  throw new Error(`The catalogue gave more than ${MAX_PAGES} pages`);
}
