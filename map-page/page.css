/* overlay.ts sets the color and padding variables from the MapScene. */

@font-face {
  font-family: Figtree;
  src: url('../src/assets/fonts/Figtree-Medium.ttf');
}

@font-face {
  font-family: Figtree;
  font-weight: 700;
  src: url('../src/assets/fonts/Figtree-Bold.ttf');
}

body {
  position: fixed;
  inset: 0;
  margin: 0;
  overflow: hidden;
  background: radial-gradient(var(--grid) 1px, transparent 1.5px) 0 0 / 18px
    18px var(--land);
  font-family: Figtree, sans-serif;
  -webkit-tap-highlight-color: transparent;
  -webkit-user-select: none;
  user-select: none;
}

#streets,
#lines,
#markers {
  position: absolute;
  width: 100%;
  height: 100%;
}

#streets {
  opacity: 0;
}

#streets canvas {
  outline: none;
  touch-action: none;
}

[data-streets='visible'] #streets {
  opacity: 1;
}

[data-streets='visible'] #lines {
  display: none;
}

#lines,
#markers,
#captions {
  pointer-events: none;
}

polyline {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.casing {
  stroke: var(--routeCasing);
  stroke-width: 8;
}

.route {
  stroke: var(--route);
  stroke-width: 5;
}

.dashed {
  stroke-width: 4;
  stroke-dasharray: 6 9;
}

.pin,
.origin {
  position: absolute;
  box-sizing: border-box;
  border: 2.5px solid var(--onPin);
  border-radius: 16px;
  box-shadow: 0 1px 4px rgb(0 0 0 / 30%);
}

.origin {
  width: 19px;
  height: 19px;
  background: var(--origin);
}

.pin {
  z-index: 1;
  display: grid;
  place-items: center;
  min-width: 31px;
  height: 31px;
  padding: 0 5px;
  background: var(--pin);
  color: var(--onPin);
  font-size: 14px;
  font-weight: 700;
  white-space: nowrap;
}

.pin:empty::after {
  content: '';
  width: 9px;
  height: 9px;
  border-radius: 50%;
  background: var(--onPin);
}

.muted {
  z-index: 0;
  background: var(--mutedPin);
}

#captions {
  position: absolute;
  z-index: 2;
  right: calc(var(--padding-right) + 8px);
  bottom: calc(var(--padding-bottom) + 5px);
  left: calc(var(--padding-left) + 8px);
  display: flex;
  flex-wrap: wrap;
  gap: 2px;
  color: var(--label);
  font-size: 10px;
}

#captions > :not(:empty) {
  padding: 2px 6px;
  border-radius: 8px;
  background: var(--land);
}

#credit {
  margin-left: auto;
}

body:not([data-streets='unavailable']) #notice {
  display: none;
}
