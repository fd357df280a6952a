import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { MathAnswerField } from './MathAnswerField';

const LABEL = 'Răspuns final';
const MATRIX_PROPS = { kind: 'matrix', matrixSize: { rowCount: 2, columnCount: 2 } };

function ControlledField({ initialValue = '', onChangeText, ...props }) {
  const [value, setValue] = useState(initialValue);
  const handleChangeText = (text) => {
    setValue(text);
    onChangeText?.(text);
  };
  return (
    <MathAnswerField
      label={LABEL}
      kind="number"
      value={value}
      onChangeText={handleChangeText}
      {...props}
    />
  );
}

async function renderField(props = {}) {
  render(<ControlledField {...props} />);
  // Waits for the lazy import of MathJax.
  await act(async () => {});
}

function getInput() {
  return screen.getByLabelText(LABEL);
}

function getCell(rowNumber, columnNumber) {
  return screen.getByLabelText(`${LABEL}, linia ${rowNumber}, coloana ${columnNumber}`);
}

function selectRange(start, end) {
  fireEvent(getInput(), 'selectionChange', { nativeEvent: { selection: { start, end } } });
}

function pressSymbol(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('text input', () => {
  it('turns autocorrection off', async () => {
    await renderField();

    expect(getInput()).toHaveProp('autoCorrect', false);
  });

  it('shows the unit', async () => {
    await renderField({ unit: 'm/s' });

    expect(screen.getByText('m/s')).toBeOnTheScreen();
  });

  it('submits on the return key', async () => {
    const onSubmit = jest.fn();
    await renderField({ onSubmit });

    fireEvent(getInput(), 'submitEditing');

    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['correct', 'Răspuns corect'],
    ['incorrect', 'Răspuns greșit'],
  ])('labels the %s status', async (status, name) => {
    await renderField({ status });

    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });
});

describe('symbol row', () => {
  it('appends to a draft that has no cursor yet', async () => {
    await renderField({ initialValue: '2' });

    pressSymbol('Pi');

    expect(getInput()).toHaveDisplayValue('2π');
  });

  it('inserts at the cursor', async () => {
    await renderField({ initialValue: '23' });
    selectRange(1, 1);

    pressSymbol('Radical');

    expect(getInput()).toHaveDisplayValue('2√3');
  });

  it('leaves the cursor between inserted brackets', async () => {
    await renderField();

    pressSymbol('Paranteze');
    pressSymbol('Pi');

    expect(getInput()).toHaveDisplayValue('(π)');
  });

  it('puts brackets around the selected text', async () => {
    await renderField({ kind: 'expression', initialValue: 'e^2x' });
    selectRange(2, 4);

    pressSymbol('Paranteze');

    expect(getInput()).toHaveDisplayValue('e^(2x)');
  });

  it('offers the union for an interval', async () => {
    await renderField({ kind: 'interval' });

    expect(screen.getByRole('button', { name: 'Reuniune' })).toBeOnTheScreen();
  });

  it('is hidden when the field is not editable', async () => {
    await renderField({ isEditable: false });

    expect(screen.queryByRole('button')).toBeNull();
  });
});

describe('preview and hints', () => {
  it('shows how the input was read', async () => {
    await renderField({ kind: 'solutionSet' });

    fireEvent.changeText(getInput(), 'x = 5 sau x = 0.5');

    expect(screen.getByRole('img', { name: '{5; 0,5}' })).toBeOnTheScreen();
  });

  it('says what to type while the input is empty', async () => {
    await renderField({ kind: 'solutionSet' });

    expect(screen.getByText(/Scrie toate valorile/)).toBeOnTheScreen();
  });

  it('says why the input cannot be read', async () => {
    await renderField({ initialValue: '(1+2' });

    expect(screen.getByText(/nu are pereche/)).toBeOnTheScreen();
  });

  it('names the length limit', async () => {
    await renderField({ initialValue: '1'.repeat(201) });

    expect(screen.getByText(/cel mult 200 de caractere/)).toBeOnTheScreen();
  });

  it('shows the hint for errorReason as an alert', async () => {
    await renderField({ initialValue: '2+3', errorReason: 'notSimplified' });

    expect(screen.getByRole('alert')).toHaveTextContent(/Mai ai de calculat/);
  });

  it('does not repeat the alert in the preview', async () => {
    await renderField({ initialValue: '(1', errorReason: 'unbalancedBrackets' });

    expect(screen.getAllByText(/nu are pereche/)).toHaveLength(1);
  });
});

describe('matrix grid', () => {
  it('reports all cells as one text', async () => {
    const onChangeText = jest.fn();
    await renderField({ ...MATRIX_PROPS, initialValue: '[[1; 2]; [; 4]]', onChangeText });

    fireEvent.changeText(getCell(2, 1), '0,5');

    expect(onChangeText).toHaveBeenLastCalledWith('[[1; 2]; [0,5; 4]]');
  });

  it('inserts a symbol into the focused cell', async () => {
    await renderField(MATRIX_PROPS);
    fireEvent(getCell(1, 2), 'focus');

    pressSymbol('Minus');

    expect(getCell(1, 2)).toHaveDisplayValue('-');
  });

  it('submits only from the last cell', async () => {
    const onSubmit = jest.fn();
    await renderField({ ...MATRIX_PROPS, onSubmit });

    fireEvent(getCell(1, 1), 'submitEditing');
    fireEvent(getCell(2, 2), 'submitEditing');

    expect(onSubmit).toHaveBeenCalledTimes(1);
  });
});
