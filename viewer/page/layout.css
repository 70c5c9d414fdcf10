main {
  display: grid;
  grid-template: minmax(0, 1fr) fit-content(68%) / minmax(0, 1fr);
  height: 100dvh;
  background: var(--colour-stageEdge);

  &:has(#plan:not([hidden])) {
    grid-template-rows: minmax(0, 1fr) 50%;
  }
}

.stage {
  position: relative;
  overflow: hidden;
  background: radial-gradient(
    closest-side,
    var(--colour-stageCentre),
    var(--colour-stageEdge) 125%
  );
  container-type: size;
}
#scene,
#scene-problem,
#scanner,
#camera,
canvas {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}
#scene {
  outline-offset: -4px;
  cursor: grab;
}
[data-status='idle']:has(#scene[hidden]) .chip {
  display: none;
}
#scanner {
  background: var(--colour-screen);
}
#camera {
  object-fit: cover;
}
.viewfinder {
  position: absolute;
  inset: 44px 0 0;
  width: min(56cqmin, 320px);
  height: min(56cqmin, 320px);
  margin: auto;
  border: 3px solid var(--colour-line);
  border-radius: var(--radius-sheet);
  box-shadow: 0 0 0 100vmax color-mix(in srgb, var(--colour-halo) 55%, transparent);
}
.stage-toolbar {
  position: absolute;
  inset: var(--size-screenMargin) var(--size-screenMargin) auto;
  display: flex;
  align-items: start;
  justify-content: space-between;
  gap: 8px;
  pointer-events: none;

  button {
    pointer-events: auto;
  }
}
#orbit-hint {
  position: absolute;
  inset: auto 0 var(--size-screenMargin);
  width: fit-content;
  margin: auto;
  padding: 6px 12px;
  border-radius: var(--radius-round);
  background: var(--colour-floating);
  pointer-events: none;
}

.sheet,
.sheet-body,
.message,
#legend,
#plan-rows,
form {
  display: flex;
  flex-direction: column;
}
.sheet {
  position: relative;
  min-height: 0;
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  background: var(--colour-sheet);
  box-shadow: 0 0 0 1px var(--colour-divider);
}
.sheet-body {
  flex: auto;
  gap: 16px;
  padding: 20px;
  overflow-y: auto;
  scrollbar-color: var(--colour-track) transparent;
  scrollbar-width: thin;

  @media (prefers-reduced-motion: no-preference) {
    scroll-behavior: smooth;
  }
}
.message {
  align-items: center;
  justify-content: safe center;
  gap: 8px;
  padding: 24px 24px 12px;
  text-align: center;

  p {
    max-width: 24em;
  }
}
#pairing {
  justify-content: safe center;

  h1 {
    margin-bottom: 4px;
  }
}
form {
  gap: 12px;
}
#plan {
  gap: 12px;
  padding: var(--size-screenMargin);
  mask: linear-gradient(to top, transparent, currentColor var(--size-screenMargin));
}
#plan-rows,
#legend {
  gap: 8px;
  list-style: none;
}
#plan header,
#legend {
  padding-inline: 4px;
}
#actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 0 var(--size-screenMargin) var(--size-screenMargin);

  p {
    width: 100%;
  }
  button {
    flex: auto;
    width: auto;
  }
}

/* In landscape the sheet is a side panel. */
@media (min-width: 560px) and (orientation: landscape) {
  main,
  main:has(#plan:not([hidden])) {
    grid-template: minmax(0, 1fr) / minmax(0, 1fr) min(var(--size-sidePanel), 55%);
  }
  .sheet {
    border-radius: var(--radius-sheet) 0 0 var(--radius-sheet);
  }
}
@media (orientation: portrait) {
  .sheet {
    padding-inline: max(0px, (100% - var(--size-readableWidth)) / 2);
  }
}

/* A small stage keeps its controls clear of the face. */
@container (max-width: 480px) or (max-height: 480px) {
  #orbit-hint,
  #scene-problem-icon {
    display: none;
  }
  .stage-toolbar {
    inset: 8px 8px auto;
  }
  .chip {
    min-height: 28px;
    padding-inline: 10px;
    font: var(--font-captionStrong);
  }
  #recentre {
    padding: 0;

    span {
      position: absolute;
      clip-path: inset(50%);
    }
  }
}
