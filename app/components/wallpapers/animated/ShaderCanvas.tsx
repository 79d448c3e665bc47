import {
  Canvas,
  Fill,
  Shader,
  Skia,
  type SkRuntimeEffect,
  type Uniforms,
} from '@shopify/react-native-skia';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

interface ShaderCanvasProps {
  source: string;
  uniforms: Uniforms;
  loopProgress: SharedValue<number>;
}

function compileShader(source: string): SkRuntimeEffect {
  const effect = Skia.RuntimeEffect.Make(source);
  if (effect === null) {
    throw new Error('RuntimeEffect.Make returned null: source is not valid SkSL');
  }
  return effect;
}

/** Fills its parent with the SkSL program `source`. Throws while rendering if it does not compile. */
export function ShaderCanvas({ source, uniforms, loopProgress }: ShaderCanvasProps): ReactElement {
  const effect = useMemo(() => compileShader(source), [source]);
  const frameUniforms = useDerivedValue(() => ({ ...uniforms, loopProgress: loopProgress.get() }));

  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Fill>
        <Shader source={effect} uniforms={frameUniforms} />
      </Fill>
    </Canvas>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
});
