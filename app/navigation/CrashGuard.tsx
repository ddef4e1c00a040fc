import { Component, type ReactNode } from 'react';
import { Blank } from '@/components/ui/Blank';
import { i18n } from '@/locales';

/** Keeps a fault in one screen from taking the map and SOS down with it. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    const retry = { label: i18n.t('retry'), onPress: () => this.setState({ crashed: false }) };
    return <Blank icon="alert-circle-outline" title={i18n.t('crashed')} action={retry} />;
  }
}
