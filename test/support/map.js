/** The page coordinates of a point of the map in view, given as shares of its width and height. */
export async function mapPoint(page, xShare, yShare) {
  const ground = page.getByTestId('map-ground').filter({ visible: true }).last();
  await ground.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await ground.boundingBox();
  return [x + width * xShare, y + height * yShare];
}

export async function tapMap(page, xShare, yShare) {
  await page.mouse.click(...(await mapPoint(page, xShare, yShare)));
}

/** Drags a marker to a point of the map. */
export async function dragOnMap(page, marker, xShare, yShare) {
  const end = await mapPoint(page, xShare, yShare);
  await marker.hover();
  await page.mouse.down();
  await page.mouse.move(...end, { steps: 5 });
  // In a browser, gesture-handler drops a move that leaves or enters the marker, so rest here.
  await page.mouse.move(...end, { steps: 5 });
  await page.mouse.up();
}
