div.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: var(--land);
}

.leaflet-container[data-interactive="false"],
.leaflet-container[data-interactive="false"] * {
  pointer-events: none !important;
}

div.leaflet-container .leaflet-bottom {
  bottom: var(--bottom);
}

div.leaflet-container .leaflet-control-attribution {
  margin: 0 0 2px 16px;
  font-size: 10px;
  border-radius: 8px;
  background: var(--land);
  color: var(--label);
}
