import { http } from './http';

export async function registerDevice(token: string): Promise<void> {
  await http.put('/me/push-token', { token });
}
