import { View } from 'react-native';

import { Button, IconTile, Text, type ButtonProps } from '@/components/ui';

interface CameraMessageProps {
  title: string;
  message: string;
  action: ButtonProps;
}

/** Takes the place of the viewfinder, on its dark background. */
export function CameraMessage({ title, message, action }: CameraMessageProps) {
  return (
    <View className="flex-1 items-center justify-center px-8 pb-16">
      <IconTile icon="camera-outline" size={72} />
      <Text role="heading" variant="heading" color="white" className="mt-5 text-center">
        {title}
      </Text>
      <Text variant="callout" color="white" className="mt-2 text-center opacity-80">
        {message}
      </Text>
      <Button size="small" className="mt-5" {...action} />
    </View>
  );
}
