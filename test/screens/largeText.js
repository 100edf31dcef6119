/** Runs in the page. Scales text as a phone's setting would, within each text's own limit. */
export function enlargeText(scale) {
  // The limit never reaches the DOM, so it is read from the nearest components' props.
  function limitOf(element) {
    let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    for (let depth = 0; fiber && depth < 5; depth++, fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  for (const element of document.querySelectorAll('[data-enlarged]'))
    Object.assign(element.style, { fontSize: '', lineHeight: '' });
  const texts = [...document.querySelectorAll('#root :is([dir=auto], span)')].filter(
    (element) => limitOf(element) > 1,
  );
  const sizes = texts.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scaled = (size) => `${parseFloat(size) * Math.min(scale, limitOf(element))}px`;
    return { fontSize: scaled(fontSize), lineHeight: scaled(lineHeight) };
  });
  texts.forEach((element, i) => {
    Object.assign(element.style, sizes[i]);
    element.dataset.enlarged = '';
  });
  return new Promise((resolve) => setTimeout(resolve, 200));
}
