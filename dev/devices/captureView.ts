import type { DeviceServices } from '../../src/services/device/types';
import { readDataUri } from '../../src/utils';

// The pixel density of a typical phone.
const PIXEL_RATIO = 3;

/** An SVG image loads nothing from the network, so a font has to be inside it. */
async function inlineRule(rule: CSSRule): Promise<string> {
  const fontUrl =
    rule instanceof CSSFontFaceRule && /url\("(.+?)"\)/.exec(rule.cssText)?.[1];
  if (!fontUrl) {
    return rule.cssText;
  }
  const response = await fetch(fontUrl);
  return rule.cssText.replace(
    fontUrl,
    await readDataUri(await response.blob())
  );
}

async function createStyleElement(): Promise<HTMLStyleElement> {
  const rules = [...document.styleSheets].flatMap((sheet) => [
    ...sheet.cssRules,
  ]);
  const style = document.createElement('style');
  style.textContent = (await Promise.all(rules.map(inlineRule))).join('\n');
  return style;
}

/** Draws a view by wrapping a copy of its DOM in an SVG foreignObject. */
export const captureView: DeviceServices['captureView'] = async (view) => {
  // On the web, the ref of a View is its DOM element.
  const element = view.current as unknown as HTMLElement;
  const { width, height } = element.getBoundingClientRect();
  const wrapper = document.createElement('div');
  wrapper.append(element.cloneNode(true), await createStyleElement());
  const markup = new XMLSerializer().serializeToString(wrapper);

  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><foreignObject width="100%" height="100%">${markup}</foreignObject></svg>`
  )}`;
  await image.decode();

  const canvas = Object.assign(document.createElement('canvas'), {
    width: width * PIXEL_RATIO,
    height: height * PIXEL_RATIO,
  });
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/png');
};
