const VERTEX_SHADER = `#version 300 es
layout(location = 0) in vec3 position;
layout(location = 1) in vec3 textureCoordinatesAndFog;
layout(location = 2) in vec4 color;
uniform vec2 canvasSize;
out vec2 textureCoordinates;
out float fog;
out vec4 tint;

void main() {
  // position holds homogeneous canvas pixels. Passing w on makes interpolation perspective-correct.
  float w = position.z;
  vec2 clipPosition = position.xy / canvasSize * 2.0 - w;
  gl_Position = vec4(clipPosition.x, -clipPosition.y, 0.0, w);
  textureCoordinates = textureCoordinatesAndFog.xy;
  fog = textureCoordinatesAndFog.z;
  tint = color;
}`;

const FRAGMENT_SHADER = `#version 300 es
precision highp float;
uniform sampler2D image;
uniform vec3 fogColor;
in vec2 textureCoordinates;
in float fog;
in vec4 tint;
out vec4 premultipliedColor;

void main() {
  vec4 texel = texture(image, textureCoordinates);
  premultipliedColor = vec4(mix(texel.rgb * tint.rgb, fogColor * texel.a, fog), texel.a) * tint.a;
}`;

/** The number of floats in each vertex attribute, by location. */
export const ATTRIBUTE_SIZES = [3, 3, 4];

function attachShader(
  gl: WebGL2RenderingContext,
  program: WebGLProgram,
  type: GLenum,
  source: string,
): void {
  const shader = gl.createShader(type);
  if (!shader) throw new Error(`createShader(${type}) failed`);
  gl.shaderSource(shader, source);
  gl.compileShader(shader);
  gl.attachShader(program, shader);
}

/** Returns the one program that draws everything. */
export function createProgram(gl: WebGL2RenderingContext): WebGLProgram {
  const program = gl.createProgram();
  attachShader(gl, program, gl.VERTEX_SHADER, VERTEX_SHADER);
  attachShader(gl, program, gl.FRAGMENT_SHADER, FRAGMENT_SHADER);
  gl.linkProgram(program);
  if (!gl.getProgramParameter(program, gl.LINK_STATUS)) {
    throw new Error(`linkProgram failed: ${gl.getProgramInfoLog(program)}`);
  }
  return program;
}
