import { pressButton } from '../../../../../test/support/renderApp';
import { openSetup } from '../../../../../test/support/setupSteps';
import { layOutWithYoga } from '../../../../../test/support/yogaLayout';

/** The room inside a card on a 390×844 phone. */
const CARD_SIZE = { width: 332, height: 844 };

describe('in Yoga', () => {
  it("basketball's main fields share one line", async () => {
    await openSetup();
    const boxes = await layOutWithYoga('main-rules', CARD_SIZE);
    const tops = boxes.filter(box => box.props.inputMode === 'numeric').map(box => box.frame.y);
    expect(tops).toEqual(Array(4).fill(tops[0]));
  });

  it('a number under More rules is beside its label', async () => {
    await openSetup();
    await pressButton('More rules');
    const boxes = await layOutWithYoga('more-rules', CARD_SIZE);
    const label = boxes.find(box => box.text === 'Target score').frame;
    const input = boxes.find(box => box.props['aria-label'] === 'Target score').frame;
    expect(input.x).toBeGreaterThan(label.x + label.width);
  });
});
