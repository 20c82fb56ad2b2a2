import type { SourceFault } from './sources.service';

function chooseFiles(attributes: {
  accept: string;
  capture?: string;
  multiple?: boolean;
}): Promise<string[]> {
  const input = Object.assign(document.createElement('input'), attributes);
  input.type = 'file';
  input.hidden = true;
  // Safari reports no choice from an input that is not in the page.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])].map(file => URL.createObjectURL(file)));
      input.remove();
    };
    input.click();
  });
}

export const openPhotoSettings = undefined;

// Over plain HTTP, as on a LAN, a page gets no camera stream but may open the camera app.
export const takeWithSystemCamera = window.isSecureContext
  ? undefined
  : (): Promise<string[]> => {
      return chooseFiles({ accept: 'image/*', capture: 'environment' });
    };

export async function isCameraAllowed(): Promise<boolean> {
  const permission = await navigator.permissions?.query({ name: 'camera' }).catch(() => undefined);
  return permission?.state === 'granted';
}

/** The browser asks by itself when the viewfinder starts, which then reports a refusal. */
export async function askForCamera(): Promise<SourceFault | undefined> {
  return undefined;
}

export function pickFromGallery(limit: number): Promise<string[] | SourceFault> {
  return chooseFiles({ accept: 'image/*,.heic,.heif', multiple: limit > 1 });
}
