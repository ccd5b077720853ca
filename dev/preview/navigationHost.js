import merge from 'lodash/merge';
import { createElement, useEffect, useMemo, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { TabBar, TopBar } from './bars';
import styles from './styles';

function StackScreen({ navigation, layout, entry, isVisible }) {
  const { componentId, name, passProps } = entry;
  const options = merge({}, layout.defaultOptions, ...entry.optionLayers);
  const hasTopBar = options.topBar.visible !== false;
  const hasTabBar = options.bottomTabs.visible !== false;
  const content = useMemo(
    () => createElement(navigation.preview.components.get(name), { ...passProps, componentId }),
    [navigation, componentId, name, passProps]
  );

  function handleBackPress() {
    const { id = 'RNN.back', popStackOnPress = true } = options.topBar.backButton;

    if (popStackOnPress) {
      navigation.pop(componentId);
    } else {
      navigation.preview.buttonPressed.emit({ buttonId: id, componentId });
    }
  }

  function selectTab(currentTabId) {
    navigation.mergeOptions(componentId, { bottomTabs: { currentTabId } });
  }

  return (
    <View style={[styles.screen, !isVisible && styles.hidden]} testID={isVisible ? 'visible-screen' : undefined}>
      {hasTopBar && <TopBar options={options.topBar} onBackPress={handleBackPress} />}
      <View style={styles.content}>{content}</View>
      {hasTabBar && (
        <TabBar options={options} tabs={layout.tabs} selectedTabId={layout.selectedTabId} onSelect={selectTab} />
      )}
    </View>
  );
}

/** Draws the tabs and stacks of `navigation`, with bars styled by the app's own navigation options. */
export function NavigationHost({ navigation }) {
  const { layout: layoutObservable, didAppear, didDisappear } = navigation.preview;
  const layout = useSyncExternalStore(layoutObservable.subscribe, layoutObservable.getValue);
  const { componentId } = layout.tabs.find(tab => tab.id === layout.selectedTabId).entries.at(-1);

  useEffect(() => {
    didAppear.emit({ componentId });

    return () => didDisappear.emit({ componentId });
  }, [componentId, didAppear, didDisappear]);

  return layout.tabs
    .flatMap(tab => tab.entries)
    .map(entry => (
      <StackScreen
        key={entry.componentId}
        navigation={navigation}
        layout={layout}
        entry={entry}
        isVisible={entry.componentId === componentId}
      />
    ));
}
