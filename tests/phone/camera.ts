// expo-image-picker and expo-image-manipulator, on real images.
import { fileURLToPath } from 'node:url';
import { device } from './device';
import { cacheCopy } from './file-system';
import { sharp } from './outside';

const IDLE = {
  allowed: true,
  photo: null,
  interrupted: null,
  launches: 0,
  unreleased: 0,
  whileOpen: null,
};
export const camera = { ...IDLE, reset: () => void Object.assign(camera, IDLE) };

const resultFor = (bytes) =>
  bytes
    ? { canceled: false, assets: [{ uri: cacheCopy('ImagePicker', bytes) }] }
    : { canceled: true, assets: null };

async function launch() {
  camera.launches += 1;
  await camera.whileOpen?.();
  return resultFor(camera.photo);
}

export const imagePicker = {
  requestCameraPermissionsAsync: async () => ({ granted: camera.allowed }),
  launchCameraAsync: launch,
  async launchImageLibraryAsync() {
    if (camera.allowed) return launch();
    throw Object.assign(new Error('User rejected permissions'), {
      code: 'ERR_USER_REJECTED_PERMISSIONS',
    });
  },
  async getPendingResultAsync() {
    const uri = camera.interrupted;
    camera.interrupted = null;
    return uri && { canceled: false, assets: [{ uri }] };
  },
};

function releasable(object) {
  camera.unreleased += 1;
  return Object.assign(object, { release: () => void (camera.unreleased -= 1) });
}

export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri) {
      const image = sharp(fileURLToPath(uri)).autoOrient();
      const context = releasable({
        crop: ({ originX: left, originY: top, width, height }) => (
          image.extract({ left, top, width, height }),
          context
        ),
        resize: ({ width, height }) => (image.resize(width, height), context),
        async renderAsync() {
          const { info } = await image.clone().raw().toBuffer({ resolveWithObject: true });
          const snapshot = image.clone();
          return releasable({
            width: info.width,
            height: info.height,
            async saveAsync({ format, compress }) {
              const bytes = await snapshot.toFormat(format, { quality: compress * 100 }).toBuffer();
              await device.step('file', 'write ImageManipulator');
              return { uri: cacheCopy('ImageManipulator', bytes) };
            },
          });
        },
      });
      return context;
    },
  },
};
