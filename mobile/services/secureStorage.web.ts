// Each window keeps its own value, so that two can be signed in as two people.
// A new window starts with the one set last.

export async function getItemAsync(key: string): Promise<string | null> {
  const value = sessionStorage.getItem(key) ?? localStorage.getItem(key);
  if (value !== null) sessionStorage.setItem(key, value);
  return value || null;
}

export async function setItemAsync(key: string, value: string): Promise<void> {
  sessionStorage.setItem(key, value);
  localStorage.setItem(key, value);
}

export async function deleteItemAsync(key: string): Promise<void> {
  if (localStorage.getItem(key) === sessionStorage.getItem(key)) {
    localStorage.removeItem(key);
  }
  // Emptied and not removed, or a reload would take up another window's value.
  sessionStorage.setItem(key, '');
}
