import {panelLayout} from '../../src/components/game/panelLayout';
import {layOutPuzzle} from '../../src/components/puzzle/layout';
import {TOUCH_SIZE} from '../../src/config/tokens';

const FIGURE = {x: 0, y: 0, width: 4, height: 4};

// 548 is what 640 leaves after two system bars and the strip of rivals.
test.each([540, 548, 560, 584])(
  'a small phone’s panel %i high gives the board its whole width',
  height => {
    const width = 344;
    const {gap, cardHeight, answersHeight} = panelLayout({width, height});
    const desk = TOUCH_SIZE + cardHeight + answersHeight + 3 * gap;
    const {board} = layOutPuzzle({width, height: height - desk}, FIGURE, {
      toolCount: 5,
      leftHanded: false,
    });
    expect(board.width).toBe(width);
    expect(board.height).toBeGreaterThanOrEqual(216);
  },
);
