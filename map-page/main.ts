/** Runs inside RouteMap's WebView, and draws each MapScene that arrives as a message. */

import type { Map } from 'maplibre-gl';

import type { MapScene } from '../src/components/map/mapScene';
import { fitCamera, listScenePoints, type Size } from './camera';
import { applyAppearance, drawOverlay } from './overlay';
import { createStreetMap } from './streetMap';
import { createStreetStyle, LABEL_FONT } from './streetStyle';

let scene: MapScene | undefined;
let streetMap: Map | null = null;
let hasUserMovedMap = false;

function getViewportSize(): Size {
  return { width: window.innerWidth, height: window.innerHeight };
}

function followStreetMap() {
  if (scene && streetMap) {
    const camera = { center: streetMap.getCenter(), zoom: streetMap.getZoom() };
    drawOverlay(scene, camera, getViewportSize());
  }
}

function fitScene() {
  if (!scene) {
    return;
  }
  const points = listScenePoints(scene);
  if (points.length === 0 || hasUserMovedMap) {
    followStreetMap();
    return;
  }
  const camera = fitCamera(points, getViewportSize(), scene.padding);
  drawOverlay(scene, camera, getViewportSize());
  streetMap?.jumpTo(camera);
}

async function startStreetMap() {
  // MapLibre caches each glyph as first drawn, so the font must be ready before it starts.
  await document.fonts.load(`1em ${LABEL_FONT}`);
  streetMap = createStreetMap(scene!);
  streetMap?.on('move', event => {
    hasUserMovedMap ||= event.originalEvent !== undefined;
    followStreetMap();
  });
  fitScene();
}

function showScene(nextScene: MapScene) {
  const previousScene = scene;
  scene = nextScene;
  applyAppearance(scene);
  // MapLibre applies only the differences.
  streetMap?.setStyle(createStreetStyle(scene));
  if (JSON.stringify(previousScene?.pins) !== JSON.stringify(scene.pins)) {
    hasUserMovedMap = false;
  }
  fitScene();
  if (!previousScene) {
    startStreetMap();
  }
}

window.addEventListener('message', event => showScene(JSON.parse(event.data)));
window.addEventListener('resize', fitScene);
