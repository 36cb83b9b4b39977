import { Skia } from '@shopify/react-native-skia';

const FACTORY_METHODS = [
  [Skia, ['Paint', 'PictureRecorder', 'MakeVertices']],
  [Skia.Image, ['MakeImage', 'MakeImageFromEncoded']],
  [Skia.AnimatedImage, ['MakeAnimatedImageFromEncoded']],
  [Skia.Shader, ['MakeColor', 'MakeBlend']],
  [Skia.ColorFilter, ['MakeMatrix']],
  [Skia.Path, ['Polygon']],
  [Skia.ParagraphBuilder, ['Make']],
];

const FACTORY_METHODS_BY_TYPE = {
  AnimatedImage: ['getCurrentFrame'],
  Image: ['makeShaderOptions'],
  PictureRecorder: ['finishRecordingAsPicture'],
  ParagraphBuilder: ['build'],
};

/**
 * Spies on the creation of Skia objects until `jest.restoreAllMocks`. Returns a function that lists
 * the type of each one that has not been disposed of.
 */
export function trackSkiaObjects() {
  const objects = [];

  function spyOnFactories(owner, methodNames) {
    for (const methodName of methodNames) {
      const createObject = owner[methodName].bind(owner);
      jest.spyOn(owner, methodName).mockImplementation((...values) => {
        const object = createObject(...values);
        if (!object) return object;
        objects.push(object);
        spyOnFactories(object, FACTORY_METHODS_BY_TYPE[object.__typename__] ?? []);
        return object;
      });
    }
  }

  FACTORY_METHODS.forEach(([owner, methodNames]) => spyOnFactories(owner, methodNames));
  return () => objects.filter(({ ref }) => !ref.isDeleted()).map((object) => object.__typename__);
}
