import IconButton from './IconButton';

const FLOATING = {boxShadow: '0 4px 10px rgba(0, 0, 0, 0.25)'};

export default function PlusButton({label, onPress}) {
  return (
    <IconButton
      icon="plus"
      size={30}
      color="white"
      label={label}
      onPress={onPress}
      position="absolute"
      right={16}
      bottom={16}
      width={56}
      height={56}
      borderRadius="round"
      bg="primary"
      style={FLOATING}
    />
  );
}
