import {selectTarget, type GuideStep} from './guideSteps';

const step: GuideStep = {id: 'openForm', targetIds: ['addButton', 'incomeChoice']};

test('selects the target that is furthest along the path', () => {
  expect(selectTarget(step, [{id: 'incomeChoice'}, {id: 'addButton'}])).toEqual({
    id: 'incomeChoice',
  });
});

test('ignores the targets of other steps', () => {
  expect(selectTarget(step, [{id: 'taxFigure'}])).toBeNull();
});
