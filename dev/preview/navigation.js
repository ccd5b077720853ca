import uniqueId from 'lodash/uniqueId';

import { createObservable } from '../platform/observable';

function createEntry({ name, passProps, options }) {
  return { componentId: uniqueId('Component'), name, passProps, optionLayers: [options] };
}

function createEventChannel() {
  const channel = createObservable(null);

  return { emit: channel.setValue, register: listener => ({ remove: channel.subscribe(listener) }) };
}

/** A stand-in for the commands and events of react-native-navigation that the app uses. */
export function createPreviewNavigation() {
  const components = new Map();
  const layout = createObservable({ defaultOptions: {}, tabs: [], selectedTabId: null });
  const didAppear = createEventChannel();
  const didDisappear = createEventChannel();
  const buttonPressed = createEventChannel();

  function updateLayout(changes) {
    layout.setValue({ ...layout.getValue(), ...changes });
  }

  function updateStack(componentId, getEntries) {
    const hasComponent = tab => tab.entries.some(entry => entry.componentId === componentId);

    updateLayout({
      tabs: layout.getValue().tabs.map(tab => (hasComponent(tab) ? { ...tab, entries: getEntries(tab.entries) } : tab))
    });
  }

  function setRoot({ root }) {
    const tabs = root.bottomTabs.children.map(({ stack }) => ({
      id: stack.id,
      options: stack.options,
      entries: stack.children.map(child => createEntry(child.component))
    }));

    updateLayout({ tabs, selectedTabId: tabs[0].id });
  }

  function mergeOptions(componentId, options) {
    if (options.bottomTabs?.currentTabId) {
      updateLayout({ selectedTabId: options.bottomTabs.currentTabId });
      return;
    }

    const addOptions = entry => ({ ...entry, optionLayers: [...entry.optionLayers, options] });
    updateStack(componentId, entries =>
      entries.map(entry => (entry.componentId === componentId ? addOptions(entry) : entry))
    );
  }

  return {
    registerComponent: (name, getComponent) => components.set(name, getComponent()),
    setDefaultOptions: defaultOptions => updateLayout({ defaultOptions }),
    setRoot,
    mergeOptions,
    push: async (componentId, { component }) =>
      updateStack(componentId, entries => [...entries, createEntry(component)]),
    pop: async componentId => updateStack(componentId, entries => entries.slice(0, Math.max(entries.length - 1, 1))),
    popToRoot: async componentId => updateStack(componentId, entries => entries.slice(0, 1)),
    events: () => ({
      registerAppLaunchedListener: listener => listener(),
      registerComponentDidAppearListener: didAppear.register,
      registerComponentDidDisappearListener: didDisappear.register,
      registerNavigationButtonPressedListener: buttonPressed.register
    }),
    preview: { components, layout, didAppear, didDisappear, buttonPressed }
  };
}
