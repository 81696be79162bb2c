import Screen from '../../components/Screen';

const SignIn = () => <Screen title="Sign in" />;

export default SignIn;
