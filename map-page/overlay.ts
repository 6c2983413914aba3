/** Draws lines, pins and captions as DOM elements, which need neither WebGL nor a network. */

import type { MapPoint, MapScene } from '../src/components/map/mapScene';
import { projectToScreen, type Camera, type Size } from './camera';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

export function getElement(id: string): HTMLElement {
  return document.getElementById(id)!;
}

export function applyAppearance(scene: MapScene) {
  const { style } = document.body;
  for (const [name, color] of Object.entries(scene.colors)) {
    style.setProperty(`--${name}`, color);
  }
  for (const [edge, points] of Object.entries(scene.padding)) {
    style.setProperty(`--padding-${edge}`, `${points}px`);
  }
  getElement('credit').textContent = scene.creditText;
  getElement('notice').textContent = scene.noStreetsText;
}

export function drawOverlay(scene: MapScene, camera: Camera, size: Size) {
  function createPolyline(points: MapPoint[], className: string) {
    const polyline = document.createElementNS(SVG_NAMESPACE, 'polyline');
    const positions = points.map(point => projectToScreen(point, camera, size));
    polyline.setAttribute('points', positions.map(({ x, y }) => [x, y]).join());
    polyline.setAttribute('class', className);
    return polyline;
  }

  function createMarker(point: MapPoint, className: string, label = '') {
    const marker = document.createElement('div');
    const { x, y } = projectToScreen(point, camera, size);
    marker.className = className;
    marker.textContent = label;
    marker.style.transform = `translate(${x}px, ${y}px) translate(-50%, -50%)`;
    return marker;
  }

  const solidLines = scene.lines.filter(line => !line.isEstimated);
  getElement('lines').replaceChildren(
    ...solidLines.map(line => createPolyline(line.points, 'casing')),
    ...scene.lines.map(line =>
      createPolyline(line.points, line.isEstimated ? 'route dashed' : 'route'),
    ),
  );
  getElement('markers').replaceChildren(
    ...(scene.origin ? [createMarker(scene.origin, 'origin')] : []),
    ...scene.pins.map(pin =>
      createMarker(pin, pin.isMuted ? 'pin muted' : 'pin', pin.label),
    ),
  );
}
