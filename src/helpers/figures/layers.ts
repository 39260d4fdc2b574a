import type { Box, Layer, Point, Scene } from '../../types/scene';

export function mergeLayers(layers: Layer[]): Layer {
  return {
    shapes: layers.flatMap(layer => layer.shapes),
    labels: layers.flatMap(layer => layer.labels),
  };
}

export function translateLayer(layer: Layer, { x, y }: Point): Layer {
  return {
    shapes: layer.shapes.map(shape => ({
      ...shape,
      offset: { x: (shape.offset?.x ?? 0) + x, y: (shape.offset?.y ?? 0) + y },
    })),
    labels: layer.labels.map(label => ({ ...label, x: label.x + x, y: label.y + y })),
  };
}

/** Returns the scene whose top left corner and size are those of `bounds`. */
export function cropLayer(layer: Layer, bounds: Box): Scene {
  return {
    ...translateLayer(layer, { x: -bounds.x, y: -bounds.y }),
    width: bounds.width,
    height: bounds.height,
  };
}

/** Stacks scenes from the top, centred. A scene of zero height takes no gap. */
export function stackScenes(scenes: Scene[], gap: number): Scene {
  const width = Math.max(0, ...scenes.map(scene => scene.width));
  const layers: Layer[] = [];
  let y = 0;
  for (const scene of scenes.filter(({ height }) => height > 0)) {
    layers.push(translateLayer(scene, { x: (width - scene.width) / 2, y }));
    y += scene.height + gap;
  }
  return { ...mergeLayers(layers), width, height: Math.max(0, y - gap) };
}
