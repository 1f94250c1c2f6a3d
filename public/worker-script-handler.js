// Imported by the generated service worker, ahead of its own fetch listener.
//
// Turbopack passes a web worker its configuration in the URL fragment. A worker
// takes its location from the response's URL, and a cached response has no
// fragment. A response without a URL makes it use the request's instead.
async function fetchWorkerScript(request) {
  const response = (await caches.match(request)) ?? (await fetch(request));
  return new Response(response.body, response);
}

globalThis.addEventListener('fetch', (event) => {
  if (event.request.destination === 'worker') {
    event.respondWith(fetchWorkerScript(event.request));
  }
});
