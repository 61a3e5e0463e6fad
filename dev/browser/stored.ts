/** A JSON value that outlives the page, as the phone's system would keep it. */
export function stored<T>(key: string, initial: T) {
  return {
    get(): T {
      const text = localStorage.getItem(key);
      return text === null ? initial : JSON.parse(text);
    },
    set: (value: T) => localStorage.setItem(key, JSON.stringify(value)),
  };
}
