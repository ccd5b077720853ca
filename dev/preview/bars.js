import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { Image, Pressable, Text, useColorScheme, View } from 'react-native';

import styles from './styles';

export function TopBar({ options: { background, backButton, title }, onBackPress }) {
  const colorScheme = useColorScheme();
  const titleStyle = { color: title.color[colorScheme], fontFamily: title.fontFamily, fontSize: title.fontSize };

  return (
    <View style={[styles.topBar, { backgroundColor: background.color[colorScheme] }]} testID="native-bar">
      <Pressable role="button" aria-label="Back" style={styles.backButton} onPress={onBackPress}>
        <ChevronLeft color={backButton.color[colorScheme]} />
      </Pressable>
      <Text role="heading" numberOfLines={1} style={[styles.title, titleStyle]}>
        {title.text}
      </Text>
    </View>
  );
}

function Tab({ options, isSelected, onPress }) {
  const colorScheme = useColorScheme();
  const iconColor = (isSelected ? options.selectedIconColor : options.iconColor)[colorScheme];
  const textColor = (isSelected ? options.selectedTextColor : options.textColor)[colorScheme];

  return (
    <Pressable role="tab" aria-selected={isSelected} style={styles.tab} onPress={onPress}>
      <Image source={options.icon} style={styles.tabIcon} tintColor={iconColor} />
      <Text style={[styles.tabLabel, { color: textColor, fontFamily: options.fontFamily }]}>{options.text}</Text>
    </Pressable>
  );
}

export function TabBar({ options, tabs, selectedTabId, onSelect }) {
  const backgroundColor = options.bottomTabs.backgroundColor[useColorScheme()];

  return (
    <View role="tablist" style={[styles.tabBar, { backgroundColor }]} testID="native-bar">
      {tabs.map(tab => (
        <Tab
          key={tab.id}
          options={{ ...options.bottomTab, ...tab.options.bottomTab }}
          isSelected={tab.id === selectedTabId}
          onPress={() => onSelect(tab.id)}
        />
      ))}
    </View>
  );
}
