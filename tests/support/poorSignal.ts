/** The next change sent to a path that ends like this reaches the server, and its answer never comes back. */
export async function loseNextReply(page, ending) {
  let isLost = false;
  await page.route(`**${ending}`, async (route) => {
    if (isLost || route.request().method() === 'GET') return route.fallback();
    isLost = true;
    await route.fetch();
    await route.abort();
  });
}
