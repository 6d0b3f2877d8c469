.map.leaflet-container {
  flex: 1;
  background: var(--water);
  font:
    500 12px/16px Roboto,
    sans-serif;
}

.map-abroad {
  fill: color-mix(in srgb, var(--built-up) 70%, var(--land));
  fill-opacity: 1;
  stroke: none;
}
.map-province {
  fill: var(--land);
  fill-opacity: 1;
  stroke: var(--border);
  stroke-width: 1;
}
.map-built-up {
  fill: var(--town-fade);
  fill-opacity: 1;
  stroke: none;
}

.map-town-fade stop {
  stop-color: var(--built-up);
}
.map-street {
  stroke: var(--border);
}
.map-road {
  stroke: var(--motorway);
}

.map-town {
  border-radius: 50%;
  background: color-mix(in srgb, var(--label) 70%, var(--land));
  color: var(--label);
}
.map-town.city {
  font-weight: 700;
}
.map-town span {
  position: absolute;
  white-space: nowrap;
  paint-order: stroke;
  -webkit-text-stroke: 3px var(--land);
}
.map-town span::after {
  content: attr(data-name);
}
.map-town:is(.below, .above, .low) span {
  left: 50%;
  translate: -50%;
}
.map-town:is(.left, .right) span {
  top: 50%;
  translate: 0 -50%;
}
.map-town.below span {
  top: 6px;
}
.map-town.low {
  background: none;
}
.map-town.low span {
  top: 33px;
}
.map-town.above span {
  bottom: 6px;
}
.map-town.right span {
  left: 8px;
}
.map-town.left span {
  right: 8px;
}

.map-marker {
  width: max-content;
  translate: -50% -50%;
}
.map-marker.on-tip {
  translate: -50% -100%;
}

.map .leaflet-popup,
.map .leaflet-popup-content,
.map .leaflet-popup-content-wrapper,
.map-callout {
  margin: 0;
  padding: 0;
  border: 0;
  background: none;
  box-shadow: none;
  text-align: start;
}
.map .leaflet-popup-tip-container {
  display: none;
}
.map-callout {
  display: block;
  cursor: pointer;
}

.map .leaflet-bottom {
  bottom: var(--covered);
  left: 12px;
}
.map .leaflet-control-scale-line {
  border-width: 1px;
  border-color: var(--label);
  background: var(--land);
  color: var(--label);
  font-size: 10px;
  text-shadow: none;
}
