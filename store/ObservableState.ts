/** State that outlives an owner's Redux store. Components read it with `useObservableState`. */
export class ObservableState<Value> {
  private readonly listeners = new Set<() => void>();

  constructor(private value: Value) {}

  readonly getValue = (): Value => this.value;

  readonly setValue = (value: Value): void => {
    this.value = value;
    this.listeners.forEach((listener) => listener());
  };

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };
}
