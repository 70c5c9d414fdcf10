@import '../src/assets/fonts/fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
}
html {
  background: #050505;
}
#root {
  display: flex;
  overflow: hidden;
}
#toolbar {
  display: none;
}

@media (min-width: 900px) {
  html {
    --frame-width: 390px;
    --frame-height: 844px;
    --max-frame-height: max(568px, 100vh - 32px);
  }
  html[data-frame='smallPhone'] {
    --frame-width: 320px;
    --frame-height: 568px;
  }
  html[data-frame='tablet'] {
    /* It stays portrait in a short window. */
    --frame-width: min(820px, 0.9 * var(--max-frame-height));
    --frame-height: 1180px;
  }
  html[data-frame='tabletLandscape'] {
    --frame-width: min(1180px, 100vw - 288px);
    --frame-height: min(820px, 0.8 * var(--frame-width));
  }

  html:not([data-frame='window']) {
    display: flex;
    box-sizing: border-box;
    padding: 16px 16px 16px 272px;

    /* The body is the frame. Its transform confines modals, which are fixed children of it. */
    body {
      flex: none;
      width: var(--frame-width);
      height: min(var(--frame-height), var(--max-frame-height));
      margin: auto;
      transform: translate(0);
    }
    #root,
    [aria-modal] {
      overflow: hidden;
      border-radius: 32px;
      outline: 1px solid #333;
    }
    #toolbar {
      display: grid;
    }
  }
}

#toolbar {
  position: absolute;
  top: 24px;
  right: calc(100% + 32px);
  gap: 12px;
  width: 220px;
  color: #b3b3b3;
  font: 13px/18px Inter-Regular;

  p {
    margin: 0;
  }
  .title {
    color: #fff;
    font: 16px Inter-SemiBold;
  }
  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }
  span {
    text-transform: capitalize;
  }
  select {
    width: 148px;
    height: 36px;
    padding: 0 8px;
    border: 0;
    border-radius: 10px;
    background: #242424;
    color: #fff;
    font: inherit;
  }
  a {
    padding: 8px 0;
    color: #ff8fb8;
  }
}

.replay-chart {
  transform-origin: 0 0;

  /* A moving chart is composited from one bitmap; a still one is rasterised sharply at any zoom. */
  &[data-moving='true'] {
    will-change: transform;
  }

  svg {
    display: block;
    overflow: visible;
  }
}
