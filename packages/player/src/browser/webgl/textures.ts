export interface Texture {
  handle: WebGLTexture;
  width: number;
  height: number;
}

export function createTexture(
  gl: WebGL2RenderingContext,
  source: HTMLImageElement | HTMLCanvasElement | ImageData,
): Texture {
  const handle = gl.createTexture();
  gl.bindTexture(gl.TEXTURE_2D, handle);
  gl.pixelStorei(gl.UNPACK_PREMULTIPLY_ALPHA_WEBGL, true);
  gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, gl.RGBA, gl.UNSIGNED_BYTE, source);
  gl.generateMipmap(gl.TEXTURE_2D);
  return { handle, width: source.width, height: source.height };
}

export interface Samplers {
  image: WebGLSampler;
  text: WebGLSampler;
  clampedFace: WebGLSampler;
  repeating: WebGLSampler;
}

function createSampler(
  gl: WebGL2RenderingContext,
  magFilter: GLenum,
  minFilter: GLenum,
  wrapMode: GLenum,
): WebGLSampler {
  const sampler = gl.createSampler();
  gl.samplerParameteri(sampler, gl.TEXTURE_MAG_FILTER, magFilter);
  gl.samplerParameteri(sampler, gl.TEXTURE_MIN_FILTER, minFilter);
  gl.samplerParameteri(sampler, gl.TEXTURE_WRAP_S, wrapMode);
  gl.samplerParameteri(sampler, gl.TEXTURE_WRAP_T, wrapMode);
  return sampler;
}

/** Returns samplers that filter as the app's Skia back end does. */
export function createSamplers(gl: WebGL2RenderingContext, isSmooth: boolean): Samplers {
  const filter = isSmooth ? gl.LINEAR : gl.NEAREST;
  const mipmapFilter = isSmooth ? gl.LINEAR_MIPMAP_LINEAR : gl.NEAREST_MIPMAP_LINEAR;
  return {
    image: createSampler(gl, filter, isSmooth ? mipmapFilter : filter, gl.CLAMP_TO_EDGE),
    text: createSampler(gl, gl.LINEAR, gl.LINEAR, gl.CLAMP_TO_EDGE),
    clampedFace: createSampler(gl, filter, mipmapFilter, gl.CLAMP_TO_EDGE),
    repeating: createSampler(gl, filter, mipmapFilter, gl.REPEAT),
  };
}
