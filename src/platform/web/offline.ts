// The service worker: it keeps every file of one build, so that the app opens with no server.
// It never reloads a tab, so an update cannot interrupt writing.

/** Filled in by the build. */
declare const BUILD: { id: string; files: string[] };

interface WorkerEvent extends Event {
  request: globalThis.Request;
  waitUntil(work: Promise<unknown>): void;
  respondWith(response: Promise<globalThis.Response>): void;
}

function on(name: string, listener: (event: WorkerEvent) => void) {
  self.addEventListener(name, listener as EventListener);
}

on('install', (event) => {
  event.waitUntil(caches.open(BUILD.id).then((cache) => cache.addAll(BUILD.files)));
});

// This comes only once no tab uses an older build, whose chunks may then go.
on('activate', (event) => {
  const removeOld = (ids: string[]) => ids.map((id) => id !== BUILD.id && caches.delete(id));
  event.waitUntil(
    caches.keys().then(async (ids) => Promise.all(removeOld(ids).filter((old) => !!old))),
  );
});

on('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== location.origin || request.method !== 'GET') return;
  const kept = async () => {
    // The newest build may have migrated the library, so it is the one to open offline.
    const newest = await caches.open((await caches.keys()).at(-1) ?? BUILD.id);
    const path = request.mode === 'navigate' ? '/' : pathname;
    return (await newest.match(path)) ?? caches.match(path);
  };
  const isHashed = /^\/(_expo|assets)\//.test(pathname);
  event.respondWith(
    isHashed
      ? kept().then((response) => response ?? fetch(request))
      : fetch(request).catch(async () => (await kept()) ?? globalThis.Response.error()),
  );
});

export {};
